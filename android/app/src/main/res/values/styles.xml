<resources>
    <style name="MainTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/emerald</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
        <item name="android:windowBackground">@color/page</item>
        <item name="android:windowLightStatusBar">@bool/page_is_light</item>
    </style>

    <style name="LaunchTheme" parent="MainTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>

    <style name="LockTheme" parent="MainTheme">
        <item name="android:windowBackground">@color/midnight</item>
        <item name="android:windowLightStatusBar">false</item>
    </style>
</resources>
