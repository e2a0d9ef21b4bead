<resources>
    <string name="app_name">专注习惯</string>
</resources>
