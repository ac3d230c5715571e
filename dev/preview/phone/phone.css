html, body, #root { height: 100%; margin: 0; overflow: hidden; }
#root { display: flex; flex-direction: column; }
* { scrollbar-width: none; }
input, textarea { outline: none; }

/* react-native-safe-area-context measures this element. The values are a notched phone's insets. */
body > div[style*='safe-area-inset-top'] { padding: 47px 0 34px !important; }

[data-scaled-text] { font-size: var(--scaled-font-size) !important; line-height: var(--scaled-line-height) !important; }

dialog.system { width: 250px; padding: 20px; border: 0; border-radius: 18px; background: #f2f2f7; color: #111; font: 13px/1.4 Inter-Regular; text-align: center; overflow-wrap: anywhere; }
dialog.system::backdrop { background: #0008; }
dialog.system h2 { margin: 0 0 6px; font: 17px Inter-SemiBold; }
dialog.system p { margin: 0; }
dialog.system img { max-width: 100%; max-height: 380px; margin-top: 10px; border-radius: 8px; }
dialog.system form { display: flex; gap: 8px; margin-top: 16px; }
dialog.system button { flex: 1; min-height: 44px; border: 0; border-radius: 22px; outline: 0; background: #dedee6; color: #0a54d6; font: 15px Inter-SemiBold; cursor: pointer; }
dialog.system button.destructive { color: #c21f28; }
