<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="screen_background">#000000</color>
    <color name="card_background">#111111</color>
    <color name="border">#303030</color>
    <color name="text_primary">#FFFFFF</color>
    <color name="text_secondary">#A3A3A3</color>
    <color name="accent_text">#3AD04B</color>
    <color name="warning_text">#FFB020</color>
    <color name="warning_tint">#261A05</color>
    <color name="row_background">#1B1A1B</color>
</resources>
