<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="open_app_hint">Zum Öffnen tippen</string>
    <string name="widget_description">Alarm mit einem Tippen einschalten</string>
</resources>
