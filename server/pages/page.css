:root {
	color-scheme: dark;
	background: #1c1c1e;
	color: #fff;
	font:
		100%/1.5 system-ui,
		sans-serif;
}
body {
	max-width: 35rem;
	margin: 0 auto;
	padding: 1.5rem 1rem 3rem;
	overflow-wrap: anywhere;
}
header {
	color: #64b0ff;
	font-weight: 600;
}
h1 {
	margin: 0.5rem 0 1rem;
	font-size: 1.75rem;
	line-height: 1.2;
}
h2 {
	margin: 2rem 0 0.5rem;
	font-size: 1.25rem;
	line-height: 1.3;
}
p,
ul {
	margin: 0.75rem 0;
}
ul {
	padding-left: 1.25rem;
}
li + li {
	margin-top: 0.5rem;
}
a {
	color: #64b0ff;
}
.muted {
	color: #aeaeb2;
	font-size: 0.875rem;
}
.card,
form:has(input) {
	margin: 1.25rem 0;
	padding: 0.25rem 1rem;
	border-radius: 10px;
	background: #2c2c2e;
}
label {
	display: block;
	margin: 0.75rem 0 0.25rem;
	color: #aeaeb2;
	font-size: 0.875rem;
}
input,
button,
.button {
	display: block;
	box-sizing: border-box;
	width: 100%;
	padding: 0.75rem;
	border: 0;
	border-radius: 10px;
	color: inherit;
	font: inherit;
}
input {
	border: 1px solid #7c7c80;
	background: #1c1c1e;
}
button,
.button {
	margin: 1.25rem 0 0.75rem;
	background: #0a6fdb;
	font-weight: 600;
	text-align: center;
	text-decoration: none;
	cursor: pointer;
}
button:active,
.button:active {
	opacity: 0.7;
}
.secondary {
	background: #3a3a3c;
}
.destructive {
	background: #d70015;
}
.error {
	margin: 0.25rem 0 0;
	color: #ff8a80;
	font-size: 0.875rem;
}
@media print {
	:root,
	.card,
	.muted,
	header,
	a {
		color-scheme: light;
		background: none;
		color: #000;
	}
}
