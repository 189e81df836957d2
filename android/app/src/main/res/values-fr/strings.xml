<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="open_app_hint">Appuyez pour ouvrir</string>
    <string name="widget_description">Activez l’alarme d’un seul geste</string>
</resources>
