<!doctype html>
<!-- End-to-end tests write the initial device state from this page, before the app starts. -->
<title>Blank</title>
<link rel="icon" href="data:," />
