<ScrollView xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="match_parent"
  android:background="#000000"
  android:fillViewport="true"
  android:focusable="true">

  <requestFocus />

  <LinearLayout
    android:layout_width="match_parent"
    android:layout_height="wrap_content"
    android:gravity="center"
    android:orientation="vertical"
    android:paddingHorizontal="24dp"
    android:paddingVertical="20dp">

    <ImageView
      android:layout_width="24dp"
      android:layout_height="24dp"
      android:importantForAccessibility="no"
      android:src="@drawable/moon"
      android:tint="#b4c5ff" />

    <TextView
      android:layout_width="wrap_content"
      android:layout_height="wrap_content"
      android:gravity="center"
      android:text="@string/lullmere_watch_title"
      android:textColor="#eef1fb"
      android:textSize="16sp" />

    <TextView
      android:id="@+id/status"
      android:layout_width="wrap_content"
      android:layout_height="wrap_content"
      android:layout_marginBottom="8dp"
      android:accessibilityLiveRegion="polite"
      android:gravity="center"
      android:textColor="#a3abc4"
      android:textSize="12sp" />

    <Button
      android:id="@+id/toggle"
      android:layout_width="wrap_content"
      android:layout_height="wrap_content"
      android:background="@drawable/pill"
      android:gravity="center"
      android:minWidth="104dp"
      android:minHeight="48dp"
      android:textAllCaps="false"
      android:textColor="#ffffff" />
  </LinearLayout>
</ScrollView>
