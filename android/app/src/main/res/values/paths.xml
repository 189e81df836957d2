<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- The half-filled shield in a 24 by 24 viewport. It needs fillType="evenOdd". -->
    <string name="shield_path" translatable="false">M11.3,1.9 Q12,1.64 12.7,1.9 L19.5,4.45 Q20.8,4.94 20.8,6.3 L20.8,10.6 C20.8,15.7 17.7,19.9 12.75,22.05 Q12,22.37 11.25,22.05 C6.3,19.9 3.2,15.7 3.2,10.6 L3.2,6.3 Q3.2,4.94 4.5,4.45 Z M12,4.3 L12,19.65 C15.95,17.8 18.3,14.55 18.3,10.6 L18.3,6.66 Z</string>
</resources>
