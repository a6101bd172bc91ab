/** SVG markup. The paint of the bike is `currentColor`. */
export default `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 240">
<ellipse cx="203" cy="225" rx="172" ry="7" fill="#000" opacity=".22"/>
<circle cx="88" cy="172" r="45" fill="none" stroke="#101114" stroke-width="14"/>
<circle cx="88" cy="172" r="39" fill="none" stroke="#4B505B" stroke-width="3"/>
<path d="M93.7 173.8L126.4 178.6M93.7 173.8L123.4 188.3M88.1 178.0L93.6 210.6M88.1 178.0L83.5 210.7M82.3 173.9L53.0 189.3M82.3 173.9L49.8 179.7M84.4 167.2L60.8 144.1M84.4 167.2L68.9 138.0M91.5 167.1L106.2 137.5M91.5 167.1L114.4 143.3" stroke="#4B505B" stroke-width="3" stroke-linecap="round"/>
<circle cx="88" cy="172" r="16.6" fill="none" stroke="#B9BEC8" stroke-width="5"/>
<circle cx="88" cy="172" r="16.6" fill="none" stroke="#5C626E" stroke-width="1.6" stroke-dasharray="0.1 6" stroke-linecap="round"/>
<circle cx="88" cy="172" r="7" fill="#2C2F37"/>
<circle cx="318" cy="172" r="45" fill="none" stroke="#101114" stroke-width="14"/>
<circle cx="318" cy="172" r="39" fill="none" stroke="#4B505B" stroke-width="3"/>
<path d="M323.7 173.8L356.4 178.6M323.7 173.8L353.4 188.3M318.1 178.0L323.6 210.6M318.1 178.0L313.5 210.7M312.3 173.9L283.0 189.3M312.3 173.9L279.8 179.7M314.4 167.2L290.8 144.1M314.4 167.2L298.9 138.0M321.5 167.1L336.2 137.5M321.5 167.1L344.4 143.3" stroke="#4B505B" stroke-width="3" stroke-linecap="round"/>
<circle cx="318" cy="172" r="26.0" fill="none" stroke="#B9BEC8" stroke-width="5"/>
<circle cx="318" cy="172" r="26.0" fill="none" stroke="#5C626E" stroke-width="1.6" stroke-dasharray="0.1 6" stroke-linecap="round"/>
<circle cx="318" cy="172" r="7" fill="#2C2F37"/>
<path d="M84 166l78-12 4 20-80 5z" fill="#5C626E"/>
<path d="M142 160l20-44" stroke="#FFC93C" stroke-width="9" stroke-dasharray="3 2"/>
<path d="M280 78l-110 34-12 58M170 112L92 88M164 136L104 94" fill="none" stroke="#3A3E47" stroke-width="8" stroke-linecap="round" stroke-linejoin="round"/>
<g transform="translate(0 0)">
<path d="M160 140l46-8 8-20 36 6-6 36-8 32-14 8h-46l-16-18z" fill="#2C2F37"/>
<path d="M213 120l35 6M211 127l36 6M209 134l37 6M208 141l37 6" stroke="#737986" stroke-width="2.6" stroke-linecap="round"/>
<circle cx="194" cy="166" r="18" fill="#4B505B"/><circle cx="194" cy="166" r="11" fill="#8B919D"/><circle cx="194" cy="166" r="4" fill="#2C2F37"/>
<circle cx="222" cy="171" r="8" fill="#4B505B"/></g>
<path d="M247 130c20 10 16 66-14 68h-62l-18-8" fill="none" stroke="#B9BEC8" stroke-width="6" stroke-linecap="round"/>
<path d="M160 184l-52-30-10 5-2 14 56 26z" fill="#2C2F37"/><path d="M108 154l-10 5-2 14 9 4 2-11 9-7z" fill="#B9BEC8"/>
<path d="M62 82L32 104l-5 18" fill="none" stroke="#2C2F37" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>
<path d="M128 96h74l-6 26-30 14z" fill="#2C2F37"/>
<path d="M44 66l66 10 44 20 36 2-18 16-52-8-62-24z" fill="currentColor"/><path d="M58 82l62 24 52 8 7-6-56-10z" fill="#000" opacity=".22"/>
<path d="M44 66l14 16-10-3-8-10z" fill="#E0453F"/>
<path d="M58 62c18-2 40 0 54 5 12 14 36 20 66 15l14 16h-38l-44-20-52-9z" fill="#101114"/>
<path d="M174 86c14-22 42-34 68-30l34 16-2 18-36 22-42-4z" fill="currentColor"/>
<path d="M188 76c14-13 34-19 53-16l20 9c-26-3-50-1-73 7z" fill="#fff" opacity=".3"/>
<path d="M184 97l48-5 14 15-8 5-42-4z" fill="#000" opacity=".22"/>
<path d="M228 90l54-12 6 14-26 38-14-12z" fill="currentColor"/><path d="M228 90l54-12 6 14-26 38-14-12z" fill="#000" opacity=".14"/><path d="M250 98l28-8-16 26z" fill="#101114"/>
<path d="M300 131l18 41" stroke="#B9BEC8" stroke-width="7" stroke-linecap="round"/>
<path d="M272 62l30 72" stroke="#D9A62E" stroke-width="10" stroke-linecap="round"/>
<path d="M284 126c16-16 46-19 68-5l-26 1-14 26-10-20z" fill="currentColor"/>
<path d="M284 56l16 2 22 26-6 14-22-6z" fill="currentColor"/><path d="M304 76l17 8-5 13-13-7z" fill="#FFF4D6"/><path d="M284 56l2-12 14 14z" fill="#101114"/>
<path d="M272 62l-6-16-22-3" fill="none" stroke="#737986" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/><path d="M256 44l-16-2" stroke="#101114" stroke-width="7" stroke-linecap="round"/>
<path d="M264 44l-4-20" stroke="#737986" stroke-width="2.5"/><path d="M250 16l15 1 1 9-13-1z" fill="#3A3E47"/>
<circle cx="88" cy="172" r="4" fill="#B9BEC8"/><circle cx="318" cy="172" r="4" fill="#2C2F37"/>
</svg>`;
