<resources>
    <string name="app_name">متجر العطور</string>
</resources>
