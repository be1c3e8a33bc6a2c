/* react-native-web's default font stack skips the system font on Linux. */
body * {
  font-family: system-ui, sans-serif !important;
  scrollbar-width: thin;
  scrollbar-color: #8590a2 transparent;
}
