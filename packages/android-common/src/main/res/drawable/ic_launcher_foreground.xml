<!-- The "foreground" group of assets/icon.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:aapt="http://schemas.android.com/aapt"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path android:pathData="M20,35Q47,35.5 68.4,51.2L54.2,66.5Q38,46 20,35Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="linear"
                android:startX="22"
                android:startY="36"
                android:startColor="#00FFFFFF"
                android:endX="60"
                android:endY="56"
                android:endColor="#99FFFFFF" />
        </aapt:attr>
    </path>
    <path android:pathData="M51.5,59.5a10.5,10.5 0 1 0 21,0a10.5,10.5 0 1 0 -21,0Z">
        <aapt:attr name="android:fillColor">
            <gradient
                android:type="radial"
                android:centerX="58"
                android:centerY="54"
                android:gradientRadius="14"
                android:startColor="#2E365C"
                android:endColor="#0C1022" />
        </aapt:attr>
    </path>
    <path
        android:pathData="M64.5,55.8a1.3,1.3 0 1 0 2.6,0a1.3,1.3 0 1 0 -2.6,0Z M66.3,59.3a1.3,1.3 0 1 0 2.6,0a1.3,1.3 0 1 0 -2.6,0Z"
        android:fillColor="#FFCB47" />
</vector>
