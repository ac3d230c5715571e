<resources>
    <!--
      The system's swipe would close the activity in mid-match, so both themes turn it off.
      BackGestureView.js handles the swipe instead.
    -->
    <style name="Theme.Tinless" parent="Theme.AppCompat.NoActionBar">
        <item name="android:windowBackground">@android:color/black</item>
        <item name="android:windowSwipeToDismiss">false</item>
    </style>

    <style name="Theme.Tinless.Splash" parent="Theme.SplashScreen">
        <item name="android:windowSwipeToDismiss">false</item>
        <item name="windowSplashScreenBackground">@android:color/black</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/splash_icon</item>
        <item name="postSplashScreenTheme">@style/Theme.Tinless</item>
    </style>
</resources>
