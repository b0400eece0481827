<resources>
    <color name="teal">#00726C</color>
</resources>
