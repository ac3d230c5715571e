<resources>
    <string name="app_name" translatable="false">Tinless</string>
</resources>
