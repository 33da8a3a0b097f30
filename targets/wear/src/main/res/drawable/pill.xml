<ripple xmlns:android="http://schemas.android.com/apk/res/android" android:color="#40ffffff">
  <item>
    <shape>
      <corners android:radius="24dp" />
      <solid android:color="#456eea" />
    </shape>
  </item>
</ripple>
