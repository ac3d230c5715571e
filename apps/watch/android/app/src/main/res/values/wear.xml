<resources>
    <string-array name="android_wear_capabilities" translatable="false">
        <item>tinless_watch</item>
    </string-array>
</resources>
