<resources>
    <string name="app_name">Fragrance Shop</string>
</resources>
