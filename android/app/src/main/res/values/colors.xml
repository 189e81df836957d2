<?xml version="1.0" encoding="utf-8"?>
<!-- The tokens of src/theme/palettes.ts that the icon, splash screen and widget use. -->
<resources>
    <color name="screen_background">#FFFFFF</color>
    <color name="card_background">#FFFFFF</color>
    <color name="border">#E4E4E7</color>
    <color name="text_primary">#000000</color>
    <color name="text_secondary">#5F5F5F</color>
    <color name="accent_text">#07750D</color>
    <color name="warning_text">#935400</color>
    <color name="warning_tint">#FDF1DC</color>
    <color name="row_background">#F3F3F4</color>

    <!-- The same in both themes. -->
    <color name="accent_fill">#08820E</color>
    <color name="alarm_fill">#C4122F</color>
    <color name="on_fill">#FFFFFF</color>
    <color name="launcher_background">#000000</color>
    <color name="launcher_foreground">#3AD04B</color>
</resources>
