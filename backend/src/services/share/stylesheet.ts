/** The colours repeat the app's theme. The page downloads no font, to stay small. */
export const stylesheet = `
:root {
  color-scheme: light dark;
  --background: #F2F2F7; --surface: #FFFFFF; --border: #E5E5EA;
  --text: #1C1C1E; --secondary-text: #636369; --on-primary: #FFFFFF;
  --primary: #005FEB; --primary-tint: #E8F0FE;
  --success: #067647; --success-tint: #E3F7EC;
  --warning: #9A5200; --warning-tint: #FFF3DC;
  --danger: #C4231A; --danger-tint: #FDECEA;
  --plate: #FFD23F; --on-plate: #1C1C1E;
  --map-land: #E7EAEE; --map-grid: #F5F7F9; --map-ring: #FFFFFF;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #000000; --surface: #1C1C1E; --border: #38383A;
    --text: #FFFFFF; --secondary-text: #A8A8B0; --on-primary: #00142E;
    --primary: #5AA7FF; --primary-tint: #10294A;
    --success: #3DD68C; --success-tint: #0F2F20;
    --warning: #FFB340; --warning-tint: #35260B;
    --danger: #FF7A70; --danger-tint: #3B1512;
    --map-land: #0C1015; --map-grid: #1A202A;
  }
}

* { box-sizing: border-box; margin: 0; }
body {
  max-width: 30rem; margin: 0 auto; padding: 0 16px 24px;
  background: var(--background); color: var(--text);
  font: 1rem/1.4 Inter, system-ui, -apple-system, Roboto, sans-serif;
  overflow-wrap: anywhere; -webkit-text-size-adjust: 100%;
}
h1 { font-size: 1.5rem; line-height: 1.25; font-weight: 800; letter-spacing: -.5px; }
h2 { font-size: 1.125rem; font-weight: 700; }
a { color: var(--primary); }
a:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
strong { color: var(--text); font-weight: 600; }
ol, ul { display: grid; gap: 8px; padding-left: 22px; }
header, .row { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 4px 12px; }
header { padding: 16px 0; }
main, .stack { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
footer { padding-top: 16px; text-align: center; }

.brand, .location { display: flex; align-items: center; gap: 8px; }
.brand { font-size: 1.125rem; font-weight: 700; }
.brand svg { display: block; width: 32px; height: 32px; }
.icon { flex: none; width: 20px; height: 20px; fill: none; stroke: currentColor; stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round; }
.card { overflow: hidden; border-radius: 24px; background: var(--surface); }
.padded { padding: 16px; }
.detail { color: var(--secondary-text); font-size: .8125rem; }
.secondary { color: var(--secondary-text); }
.divided { padding-top: 12px; border-top: 1px solid var(--border); }

.live, .success { color: var(--success); background: var(--success-tint); }
.primary { color: var(--primary); background: var(--primary-tint); }
.warning { color: var(--warning); background: var(--warning-tint); }
.danger { color: var(--danger); background: var(--danger-tint); }
.badge { display: flex; align-items: center; gap: 4px; padding: 5px 10px; border-radius: 99px; font-size: .75rem; font-weight: 600; }
.badge .icon { width: 16px; height: 16px; }
.button {
  display: flex; align-items: center; justify-content: center; gap: 8px; min-height: 48px; padding: 8px 16px;
  border-radius: 99px; font-weight: 600; text-align: center; text-decoration: none;
}
.button:active { opacity: .7; }
.strip { position: sticky; top: 0; margin: 0 -16px; padding: 8px 16px; font-size: .875rem; font-weight: 600; text-align: center; }
.offline-strip, .offline .live, .offline .age { display: none; }
.offline .offline-strip { display: block; }

.key-time { align-items: flex-end; font-variant-numeric: tabular-nums; }
.key-time > :last-child { text-align: right; }
.time { color: var(--primary); font-size: 2rem; line-height: 1.15; font-weight: 800; letter-spacing: -.5px; }
.location .icon { width: 28px; height: 28px; color: var(--primary); }
.route { padding: 0; gap: 12px; list-style: none; font-weight: 600; }
.route li { display: flex; align-items: baseline; gap: 12px; }
.route li::before { content: ''; flex: none; width: 10px; height: 10px; border-radius: 50%; background: var(--success); }
.route li:last-child::before { border-radius: 2px; background: var(--danger); }
.vehicle { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 12px 8px; }
.vehicle .stack { flex: 1 1 min-content; grid-template-columns: auto; justify-items: start; gap: 8px; }
.car { flex: 1 1 64px; max-width: 132px; }
.car svg { display: block; width: 100%; height: auto; margin-top: -6%; }
.plate {
  padding: 5px 10px; border: 2px solid var(--on-plate); border-radius: 6px; box-shadow: 0 0 0 2px var(--plate);
  background: var(--plate); color: var(--on-plate); font-size: min(1.0625rem, 8vw); font-weight: 800;
  letter-spacing: .5px; white-space: nowrap;
}
.message { justify-items: center; padding: 48px 24px; text-align: center; }
.message-icon { margin-bottom: 8px; padding: 24px; border-radius: 50%; }
.message-icon .icon { display: block; width: 40px; height: 40px; }

.map { display: block; width: 100%; background: var(--map-land); font-size: 13px; }
.map text { text-anchor: middle; paint-order: stroke; stroke: var(--map-land); stroke-width: 3; stroke-linejoin: round; }
.map polyline { fill: none; stroke: var(--primary); stroke-linecap: round; stroke-linejoin: round; }
.map-grid { stroke: var(--map-grid); }
.map-places { fill: var(--secondary-text); }
.map-places circle { opacity: .6; }
.map-endpoints { fill: var(--text); font-weight: 700; }
.map-plan { stroke-width: 3.5; stroke-dasharray: 0 8; opacity: .7; }
.map .map-path-casing { stroke: var(--surface); stroke-width: 7.5; }
.map-path { stroke-width: 4.5; }
.map-pickup, .map-dropoff, .vehicle-disc { stroke: var(--map-ring); stroke-width: 3; }
.map-pickup { fill: var(--success); }
.map-dropoff { fill: var(--danger); }
.map-scale path { fill: none; stroke: var(--secondary-text); }
.map-scale text { fill: var(--secondary-text); font-size: 11px; text-anchor: end; }
.map-vehicle { fill: var(--primary); }
.stale .map-vehicle { fill: var(--secondary-text); }
.vehicle-halo { opacity: .2; }
.vehicle-pointer { fill: var(--on-primary); }
`;
