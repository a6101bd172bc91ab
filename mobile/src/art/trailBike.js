/** SVG markup. The paint of the bike is `currentColor`. */
export default `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 240">
<ellipse cx="203" cy="225" rx="172" ry="7" fill="#000" opacity=".22"/>
<circle cx="86" cy="172" r="51" fill="none" stroke="#101114" stroke-width="4" stroke-dasharray="5 4"/>
<circle cx="86" cy="172" r="45" fill="none" stroke="#101114" stroke-width="11"/>
<circle cx="86" cy="172" r="39" fill="none" stroke="#B9BEC8" stroke-width="3"/>
<path d="M89.7 167.3L123.3 183.5M84.4 177.8L117.1 195.6M91.9 170.8L107.1 204.8M81.0 175.4L94.6 210.0M91.3 174.9L81.1 210.7M80.0 171.4L68.2 206.7M88.2 177.6L57.4 198.5M81.8 167.7L50.1 187.1M84.1 177.7L47.0 173.9M85.6 166.0L48.7 160.5M80.9 175.1L54.9 148.4M89.5 167.1L64.9 139.2M80.1 171.1L77.4 134.0M91.8 170.5L90.9 133.3M82.0 167.5L103.8 137.3M91.4 174.6L114.6 145.5M85.8 166.0L121.9 156.9M88.4 177.5L125.0 170.1" stroke="#8B919D" stroke-width="1" stroke-linecap="round"/>
<circle cx="86" cy="172" r="15.6" fill="none" stroke="#B9BEC8" stroke-width="5"/>
<circle cx="86" cy="172" r="15.6" fill="none" stroke="#5C626E" stroke-width="1.6" stroke-dasharray="0.1 6" stroke-linecap="round"/>
<circle cx="86" cy="172" r="7" fill="#2C2F37"/>
<circle cx="322" cy="167" r="56" fill="none" stroke="#101114" stroke-width="4" stroke-dasharray="5 4"/>
<circle cx="322" cy="167" r="50" fill="none" stroke="#101114" stroke-width="11"/>
<circle cx="322" cy="167" r="44" fill="none" stroke="#B9BEC8" stroke-width="3"/>
<path d="M325.7 162.3L364.0 180.0M320.4 172.8L357.1 193.6M327.9 165.8L345.8 204.0M317.0 170.4L331.8 209.9M327.3 169.9L316.5 210.7M316.0 166.4L301.9 206.1M324.2 172.6L289.7 196.9M317.8 162.7L281.4 184.1M320.1 172.7L278.1 169.2M321.6 161.0L280.0 154.0M316.9 170.1L286.9 140.4M325.5 162.1L298.2 130.0M316.1 166.1L312.2 124.1M327.8 165.5L327.5 123.3M318.0 162.5L342.1 127.9M327.4 169.6L354.3 137.1M321.8 161.0L362.6 149.9M324.4 172.5L365.9 164.8" stroke="#8B919D" stroke-width="1" stroke-linecap="round"/>
<circle cx="322" cy="167" r="21.7" fill="none" stroke="#B9BEC8" stroke-width="5"/>
<circle cx="322" cy="167" r="21.7" fill="none" stroke="#5C626E" stroke-width="1.6" stroke-dasharray="0.1 6" stroke-linecap="round"/>
<circle cx="322" cy="167" r="7" fill="#2C2F37"/>
<path d="M82 167l82-22 4 18-84 15z" fill="#8B919D"/>
<path d="M146 150l18-46" stroke="#FFC93C" stroke-width="9" stroke-dasharray="3 2"/>
<path d="M276 66l-104 36-10 56M166 126L100 84M274 76l-22 84" fill="none" stroke="#3A3E47" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/>
<g transform="translate(2 -14)">
<path d="M160 140l46-8 8-20 36 6-6 36-8 32-14 8h-46l-16-18z" fill="#2C2F37"/>
<path d="M213 120l35 6M211 127l36 6M209 134l37 6M208 141l37 6" stroke="#737986" stroke-width="2.6" stroke-linecap="round"/>
<circle cx="194" cy="166" r="18" fill="#4B505B"/><circle cx="194" cy="166" r="11" fill="#8B919D"/><circle cx="194" cy="166" r="4" fill="#2C2F37"/>
<circle cx="222" cy="171" r="8" fill="#4B505B"/></g>
<path d="M174 180h54l22-26 5 6-22 28h-56z" fill="#B9BEC8"/>
<path d="M160 128l-34-14" stroke="#B9BEC8" stroke-width="6" stroke-linecap="round"/><path d="M128 106L62 86l-7 7 3 12 64 18z" fill="#737986"/><path d="M62 86l-7 7 3 12 8 2 5-18z" fill="#2C2F37"/>
<path d="M54 72L28 90l-4 18" fill="none" stroke="#2C2F37" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/>
<path d="M118 84h86l-8 26-32 14z" fill="#2C2F37"/>
<path d="M36 60l84 14 72 8-22 22-38 4-36-22-46-14z" fill="currentColor"/><path d="M104 82l64 6-10 12-24 3z" fill="#fff" opacity=".85"/><path d="M36 60l14 12-10-2-7-7z" fill="#E0453F"/>
<path d="M70 56c36 4 76 20 116 10l12-6 2 22h-40l-44-6-48-10z" fill="#101114"/><path d="M72 58l-30-6" stroke="#8B919D" stroke-width="4" stroke-linecap="round"/>
<path d="M184 72c14-18 36-28 58-24l30 14 10 18-28 38-28-20-44-8z" fill="currentColor"/><path d="M196 64c14-10 30-14 45-12l18 9c-22-3-42-2-63 3z" fill="#fff" opacity=".3"/>
<path d="M206 84l72-10 4 6-28 38-28-20-22-4z" fill="#000" opacity=".2"/><path d="M242 88l28-5-17 23z" fill="#101114"/>
<path d="M270 50l52 117" stroke="#B9BEC8" stroke-width="7" stroke-linecap="round"/><path d="M270 50l30 68" stroke="#D9A62E" stroke-width="10" stroke-linecap="round"/><path d="M306 131l13 29" stroke="#2C2F37" stroke-width="11" stroke-linecap="round"/>
<path d="M280 46l18-2 14 28c20 2 40 8 56 20-26-4-52-2-74 4z" fill="currentColor"/><path d="M298 54l6 2 7 15-12-2z" fill="#FFF4D6"/><path d="M281 46l-3-32c10 6 17 18 20 30z" fill="#8FA3B8" opacity=".6"/>
<path d="M270 50l-7-17-22-2" fill="none" stroke="#737986" stroke-width="5" stroke-linecap="round" stroke-linejoin="round"/><path d="M252 32l-16-2" stroke="#101114" stroke-width="7" stroke-linecap="round"/>
<path d="M260 31l-4-17" stroke="#737986" stroke-width="2.5"/><path d="M246 6l15 1 1 9-13-1z" fill="#3A3E47"/>
<circle cx="86" cy="172" r="4" fill="#2C2F37"/>
</svg>`;
