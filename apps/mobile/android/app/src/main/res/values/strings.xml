<resources>
    <string name="app_name">Focus Timer Habit</string>
</resources>
