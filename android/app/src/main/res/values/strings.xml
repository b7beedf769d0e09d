<resources>
    <string name="app_name">Veranda</string>
    <string name="service_channel">Running in the background</string>
    <string name="service_title">Veranda is running</string>
</resources>
