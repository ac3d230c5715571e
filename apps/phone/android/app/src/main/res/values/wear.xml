<resources>
    <string-array name="android_wear_capabilities" translatable="false">
        <item>tinless_phone</item>
    </string-array>
</resources>
