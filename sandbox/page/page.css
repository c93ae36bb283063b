:root {
	--ground: #f3f4f6;
	--card: #fff;
	--ink: #16191d;
	--muted: #565e69;
	--line: #e1e4e8;
	--edge: #858d98;
	--accent: #0a62c3;
	--danger: #b3261e;
	color: var(--ink);
	background: var(--ground);
	font:
		15px/1.4 -apple-system,
		Inter,
		system-ui,
		sans-serif;
}
* {
	box-sizing: border-box;
}
[hidden] {
	display: none !important;
}
body {
	display: flex;
	flex-direction: column;
	max-width: 1480px;
	min-height: 100dvh;
	margin: 0 auto;
	padding: 0 24px 20px;
}
h1,
h2,
h3,
p,
dl,
dd,
ol {
	margin: 0;
	padding: 0;
}
h1 {
	font-size: 22px;
	letter-spacing: -0.02em;
}
h1 span {
	margin-left: 6px;
	color: var(--muted);
	font-size: 15px;
	font-weight: 500;
	letter-spacing: 0;
}
h2 {
	font-size: 16px;
	font-weight: 600;
}
svg {
	flex: none;
	width: 22px;
	height: 22px;
	fill: none;
	stroke: currentColor;
	stroke-width: 1.8;
	stroke-linecap: round;
	stroke-linejoin: round;
}
button,
.button,
input,
select,
textarea {
	color: inherit;
	font: inherit;
}
button,
.button {
	display: inline-flex;
	align-items: center;
	justify-content: center;
	min-width: 44px;
	min-height: 44px;
	padding: 0 14px;
	border: 1px solid var(--line);
	border-radius: 10px;
	background: var(--card);
	font-weight: 500;
	text-decoration: none;
	cursor: pointer;
}
button:hover,
.button:hover {
	filter: brightness(0.97);
}
button:active,
.button:active {
	filter: brightness(0.9);
}
button:disabled,
[aria-busy] button {
	opacity: 0.55;
	cursor: default;
}
:focus-visible {
	outline: 2px solid var(--accent);
	outline-offset: -2px;
}
.primary {
	border-color: var(--accent);
	background: var(--accent);
	color: #fff;
}
.primary:focus-visible {
	outline-offset: 2px;
}
.danger,
.error {
	color: var(--danger);
}
input,
select {
	min-width: 0;
	min-height: 44px;
	padding: 0 12px;
	border: 1px solid var(--edge);
	border-radius: 10px;
	background: var(--card);
}
.hint,
label,
dt,
#pushes time {
	color: var(--muted);
	font-size: 14px;
}
.row {
	display: flex;
	flex-wrap: wrap;
	align-items: center;
	gap: 8px;
}
.row > h2 {
	flex: 1 1 auto;
}
.row > :is(input, select) {
	flex: 1 1 150px;
}
.top,
.clock {
	display: flex;
	flex-wrap: wrap;
	align-items: center;
	justify-content: space-between;
	gap: 8px 16px;
}
.top {
	padding: 16px 0;
}
#now {
	font-size: 16px;
	font-weight: 600;
}
#now::first-letter {
	text-transform: uppercase;
}
.banner {
	margin-bottom: 12px;
	padding: 10px 14px;
	border-radius: 10px;
	background: #fdecea;
	color: var(--danger);
}
main {
	display: grid;
	flex: 1;
	grid-template: 1fr auto / 390px minmax(0, 1fr) minmax(0, 1fr);
	gap: 16px;
}
.card {
	display: flex;
	flex-direction: column;
	gap: 8px;
	padding: 12px 16px;
	border: 1px solid var(--line);
	border-radius: 14px;
	background: var(--card);
}
.card > .row {
	min-height: 44px;
}
#demo {
	display: grid;
	grid-template-columns: auto minmax(0, 1fr);
	align-items: baseline;
	gap: 4px 16px;
}
#demo dd {
	overflow-wrap: anywhere;
	user-select: all;
}
#pushes {
	max-height: 88px;
	overflow-y: auto;
	list-style: none;
}
#pushes li:not(.hint) {
	display: grid;
	grid-template-columns: 1fr auto;
	gap: 0 8px;
	padding-bottom: 8px;
	font-size: 14px;
}
#pushes p {
	grid-column: 1 / -1;
}
.modal {
	width: min(400px, 100vw - 24px);
	max-width: none;
	padding: 20px;
	border: 0;
	border-radius: 14px;
	color: inherit;
}
.modal::backdrop {
	background: rgb(0 0 0 / 45%);
}
.modal form {
	display: flex;
	flex-direction: column;
	gap: 12px;
}
.modal label {
	display: flex;
	flex-direction: column;
	gap: 4px;
}
.modal .row label {
	flex: 1;
}
.modal input {
	color: var(--ink);
	font-size: 16px;
}
.modal .check {
	flex-direction: row;
	align-items: center;
	gap: 10px;
	color: inherit;
}
.check input {
	width: 20px;
	margin: 0;
	accent-color: var(--accent);
}
.actions {
	justify-content: flex-end;
}
#delete-event {
	margin-right: auto;
}
.error:empty {
	margin-top: -12px;
}
#toast:not(:empty) {
	position: fixed;
	inset: auto 16px 24px;
	z-index: 2;
	width: fit-content;
	margin: auto;
	padding: 12px 16px;
	border-radius: 10px;
	background: var(--ink);
	color: #fff;
	pointer-events: none;
}
@media (width < 1080px) {
	body {
		padding: 0 12px 16px;
	}
	main {
		grid-template: none / minmax(0, 1fr);
	}
	#pushes {
		max-height: 240px;
	}
}
