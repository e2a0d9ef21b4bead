<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <!-- The launch screen. From Android 12 the system draws the icon on it. -->
        <item name="android:windowBackground">@color/ground</item>
        <!-- The system's date and time pickers, and text selection. -->
        <item name="colorAccent">@color/accent</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
    </style>
</resources>
