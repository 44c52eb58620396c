<?xml version="1.0" encoding="utf-8"?>
<!-- Android 11 and older. Photo files stay out: past 25 MB, Android backs up nothing at all. -->
<full-backup-content>
  <include domain="database" path="." />
  <include domain="file" path="unsent" />
</full-backup-content>
