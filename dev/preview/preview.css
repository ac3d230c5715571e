html { color-scheme: dark; }
body { margin: 0; background: #2b2d3a; color: #f5f7ff; font: 13px/1.4 Inter-Regular, sans-serif; }
h1 { margin: 0; font: 28px/1 BarlowCondensed-Bold; letter-spacing: 2px; }
h2 { margin: 0 0 8px; font: 11px Inter-SemiBold; letter-spacing: 1px; text-transform: uppercase; color: #b9c0dc; }

.stage { display: flex; flex-wrap: wrap; justify-content: center; align-items: flex-start; gap: 32px; padding: 20px; }
.column { display: grid; gap: 12px; width: 290px; }
.muted { margin: 0; color: #b9c0dc; }

.watch-case { display: grid; place-items: center; height: 290px; }
.watch-bezel { padding: 12px; border-radius: 50%; background: #14151c; box-shadow: 0 0 0 2px #464a5e, 0 16px 40px #0007; }
.watch-screen { display: flex; flex-direction: column; overflow: hidden; border-radius: 50%; background: #000; }
.haptic { min-height: 18px; text-align: center; }
.phone { display: block; border: 0; border-radius: 44px; background: #0c1022; color-scheme: light dark; box-shadow: 0 0 0 6px #14151c, 0 0 0 8px #464a5e; }

.group { display: grid; gap: 8px; padding: 14px; border-radius: 14px; background: #1d1f2b; }
.group h2 { margin: 0; }
.setting { display: flex; justify-content: space-between; align-items: center; gap: 8px; }
.actions { display: flex; flex-wrap: wrap; gap: 6px; }
.group select, .actions button { padding: 6px 10px; border: 0; border-radius: 8px; background: #343850; color: inherit; font: 12px Inter-SemiBold; cursor: pointer; }
.group select { width: 140px; }
.actions button:hover { background: #444a6b; }
.actions button:disabled { opacity: 0.5; cursor: progress; }
.group [role='alert'] { margin: 0; color: #ff9494; overflow-wrap: anywhere; }
