<?xml version="1.0" encoding="utf-8"?>
<!-- Only text that Android needs without a snapshot. All other text is in src/i18n. -->
<resources>
    <string name="app_name" translatable="false">StayPut</string>
    <string name="open_app_hint">Tap to open</string>
    <string name="widget_description">Turn on the alarm with one tap</string>
</resources>
