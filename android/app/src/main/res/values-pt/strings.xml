<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="open_app_hint">Toque para abrir</string>
    <string name="widget_description">Ative o alarme com um toque</string>
</resources>
