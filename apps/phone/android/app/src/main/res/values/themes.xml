<resources>
    <style name="Theme.Tinless" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:windowBackground">@color/window_background</item>
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="colorAccent">@color/accent</item>
    </style>

    <style name="Theme.Tinless.Splash" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/window_background</item>
        <item name="windowSplashScreenAnimatedIcon">@mipmap/ic_launcher</item>
        <item name="postSplashScreenTheme">@style/Theme.Tinless</item>
    </style>
</resources>
