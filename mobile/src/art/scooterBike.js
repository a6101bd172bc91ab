/** SVG markup. The paint of the bike is `currentColor`. */
export default `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 240">
<ellipse cx="203" cy="225" rx="172" ry="7" fill="#000" opacity=".22"/>
<circle cx="98" cy="182" r="35" fill="none" stroke="#101114" stroke-width="14"/>
<circle cx="98" cy="182" r="29" fill="none" stroke="#4B505B" stroke-width="3"/>
<path d="M103.7 183.8L126.6 186.9M103.7 183.8L124.4 194.1M98.1 188.0L102.2 210.7M98.1 188.0L94.6 210.8M92.3 183.9L72.0 194.8M92.3 183.9L69.6 187.7M94.4 177.2L77.8 161.2M94.4 177.2L83.8 156.7M101.5 177.1L111.5 156.3M101.5 177.1L117.6 160.7" stroke="#4B505B" stroke-width="3" stroke-linecap="round"/>
<circle cx="98" cy="182" r="12.6" fill="none" stroke="#B9BEC8" stroke-width="5"/>
<circle cx="98" cy="182" r="12.6" fill="none" stroke="#5C626E" stroke-width="1.6" stroke-dasharray="0.1 6" stroke-linecap="round"/>
<circle cx="98" cy="182" r="7" fill="#2C2F37"/>
<circle cx="312" cy="182" r="35" fill="none" stroke="#101114" stroke-width="14"/>
<circle cx="312" cy="182" r="29" fill="none" stroke="#4B505B" stroke-width="3"/>
<path d="M317.7 183.8L340.6 186.9M317.7 183.8L338.4 194.1M312.1 188.0L316.2 210.7M312.1 188.0L308.6 210.8M306.3 183.9L286.0 194.8M306.3 183.9L283.6 187.7M308.4 177.2L291.8 161.2M308.4 177.2L297.8 156.7M315.5 177.1L325.5 156.3M315.5 177.1L331.6 160.7" stroke="#4B505B" stroke-width="3" stroke-linecap="round"/>
<circle cx="312" cy="182" r="17.6" fill="none" stroke="#B9BEC8" stroke-width="5"/>
<circle cx="312" cy="182" r="17.6" fill="none" stroke="#5C626E" stroke-width="1.6" stroke-dasharray="0.1 6" stroke-linecap="round"/>
<circle cx="312" cy="182" r="7" fill="#2C2F37"/>
<path d="M92 172l74-12 14 18-12 16H98z" fill="#4B505B"/>
<path d="M96 176l12-46" stroke="#FFC93C" stroke-width="8" stroke-dasharray="3 2"/>
<path d="M146 184l-76-22-8 8 4 14 76 12z" fill="#2C2F37"/><path d="M134 183l-52-15-2 7 52 13z" fill="#B9BEC8"/>
<path d="M62 116l-22 24-2 22" fill="none" stroke="#2C2F37" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>
<path d="M292 130l20 52" stroke="#B9BEC8" stroke-width="8" stroke-linecap="round"/>
<path d="M120 132l80-20c2 26 8 42 22 44 16 0 24-34 22-76l36-8 8 58c-18 12-26 36-26 64H162z" fill="#2C2F37"/>
<path d="M40 92l70 8 40 14 46-2 4 24-34 22c-16-18-40-24-84-30-20-6-34-18-42-36z" fill="currentColor"/>
<path d="M62 119c40 2 80 6 112 34l-8 5c-16-18-40-24-84-30z" fill="#000" opacity=".22"/><path d="M62 101l48 5 36 13-40-6z" fill="#fff" opacity=".3"/>
<path d="M40 92l24 14-12 6z" fill="#E0453F"/>
<path d="M62 84c20-8 48-7 64 0 12 10 34 12 58 8 10 2 14 10 13 21l-47 2-40-14-50-6z" fill="#101114"/>
<path d="M66 90l-22-8 2 8" fill="none" stroke="#8B919D" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/>
<path d="M166 180h72c16-12 22-34 24-56l16 14c-10 14-15 34-15 56h-94z" fill="currentColor"/><path d="M166 180h72c16-12 22-34 24-56l16 14c-10 14-15 34-15 56h-94z" fill="#000" opacity=".14"/>
<path d="M254 76l34-12c22 14 38 34 46 56l-30 6-26 14-20-18z" fill="currentColor"/><path d="M272 75l15-6c14 9 24 20 32 32z" fill="#fff" opacity=".3"/>
<path d="M296 102l32 6 5 11-22 3z" fill="#FFF4D6"/>
<path d="M278 152c14-20 50-24 72-4l-28-2-12 22-12-18z" fill="currentColor"/>
<path d="M280 67l-10-44c14 6 26 26 32 52z" fill="#8FA3B8" opacity=".6"/>
<path d="M262 76l-8-24-20-2" fill="none" stroke="#737986" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/><path d="M244 51l-16-2" stroke="#101114" stroke-width="7" stroke-linecap="round"/>
<path d="M252 50l-5-20" stroke="#737986" stroke-width="2.5"/><path d="M237 22l15 1 1 9-13-1z" fill="#3A3E47"/>
</svg>`;
