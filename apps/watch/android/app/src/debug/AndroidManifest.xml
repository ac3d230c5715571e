<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <!-- Only a debug build uses the network, to reach Metro. -->
    <uses-permission android:name="android.permission.INTERNET" />

    <application android:usesCleartextTraffic="true" />
</manifest>
