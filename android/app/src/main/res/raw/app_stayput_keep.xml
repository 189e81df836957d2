<?xml version="1.0" encoding="utf-8"?>
<!-- JavaScript loads the sounds by name, which a resource shrinker cannot see. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/siren,@raw/police_wail,@raw/fire_alarm,@raw/air_horn,@raw/laser" />
