<resources>
    <string name="app_name">FocusTimerHabit</string>
</resources>
