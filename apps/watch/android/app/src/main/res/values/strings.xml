<resources>
    <string name="session_in_play">Squash session in play</string>
</resources>
