<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="alarm_open">Öffnen</string>
    <string name="alarm_dismiss">Schließen</string>
</resources>
