<resources>
    <style name="LaunchTheme" parent="MainTheme">
        <item name="android:windowSplashScreenBackground">@color/page</item>
    </style>
</resources>
