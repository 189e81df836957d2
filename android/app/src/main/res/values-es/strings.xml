<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="open_app_hint">Toca para abrir</string>
    <string name="widget_description">Activa la alarma con un toque</string>
</resources>
