<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="open_app_hint">उघडण्यासाठी टॅप करा</string>
    <string name="widget_description">एका टॅपने अलार्म सुरू करा</string>
</resources>
