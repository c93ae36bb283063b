.patient {
	--green: #007a64;
	--faint: #54656f;
	display: flex;
	flex-direction: column;
	grid-row: span 2;
	gap: 12px;
	position: sticky;
	top: 16px;
	height: max(536px, 100dvh - 102px);
}
.phone {
	position: relative;
	display: flex;
	flex: 1 1 0;
	flex-direction: column;
	min-height: 480px;
	overflow: hidden;
	border: 7px solid #1b1f23;
	border-radius: 32px;
	background: #efeae2;
	color: #111b21;
}
.phone button {
	border: 0;
	border-radius: 0;
}
.chat-head {
	display: flex;
	align-items: center;
	gap: 12px;
	padding: 12px 16px;
	background: var(--green);
	color: #fff;
	line-height: 1.25;
}
.chat-head strong {
	display: block;
	font-size: 17px;
	font-weight: 600;
}
#presence {
	font-size: 13px;
}
.avatar {
	display: grid;
	place-items: center;
	width: 40px;
	height: 40px;
	border-radius: 50%;
	background: #fff;
	color: var(--green);
}
#messages {
	display: flex;
	flex: 1;
	flex-direction: column;
	gap: 6px;
	min-height: 0;
	padding: 12px 10px;
	overflow-y: auto;
	scrollbar-width: thin;
}
.note {
	align-self: center;
	margin: 4px 16px;
	padding: 5px 12px;
	border-radius: 8px;
	background: #fff;
	color: var(--faint);
	font-size: 12.5px;
	text-align: center;
}
.note:first-child {
	background: #ffeecd;
}
.bubble {
	flex: none;
	max-width: 86%;
	overflow: hidden;
	border-radius: 10px;
	box-shadow: 0 1px 0.5px rgb(11 20 26 / 15%);
	font-size: 14.5px;
}
.received {
	align-self: flex-start;
	border-top-left-radius: 2px;
	background: #fff;
}
.written {
	align-self: flex-end;
	border-top-right-radius: 2px;
	background: #d9fdd3;
}
.bubble p {
	display: flow-root;
	padding: 6px 9px;
	overflow-wrap: anywhere;
	white-space: pre-wrap;
}
.bubble strong {
	font-weight: 600;
}
.bubble a {
	color: #02699c;
}
.bubble time {
	float: right;
	margin: 6px 0 -2px 10px;
	color: var(--faint);
	font-size: 11px;
}
.bubble button {
	display: flex;
	gap: 8px;
	width: 100%;
	border-top: 1px solid #e9edef;
	color: var(--green);
}
.media {
	display: inline-flex;
	gap: 6px;
	margin-right: 6px;
	color: var(--faint);
	vertical-align: top;
}
#composer {
	display: flex;
	align-items: flex-end;
	gap: 6px;
	padding: 6px 8px 10px;
}
.compose-box {
	display: flex;
	flex: 1;
	align-items: flex-end;
	min-width: 0;
	overflow: hidden;
	border-radius: 23px;
	background: #fff;
}
.compose-box:focus-within {
	box-shadow: 0 0 0 1px var(--green);
}
.compose-box button {
	height: 46px;
	padding: 0 6px 0 0;
	color: var(--faint);
}
#draft {
	flex: 1;
	min-width: 0;
	min-height: 46px;
	max-height: 130px;
	padding: 12px 0 12px 16px;
	border: 0;
	outline: 0;
	font-size: 16px;
	resize: none;
	field-sizing: content;
}
.phone .round {
	width: 46px;
	height: 46px;
	padding: 0;
	border-radius: 50%;
	background: var(--green);
	color: #fff;
}
#composer:has(#draft:placeholder-shown) .send,
#composer:not(:has(#draft:placeholder-shown)) [data-media] {
	display: none;
}
#list[open] {
	inset: 0;
	display: flex;
	align-items: flex-end;
	width: auto;
	height: auto;
	padding: 0;
	border: 0;
	background: rgb(11 20 26 / 40%);
	color: inherit;
}
.sheet {
	width: 100%;
	max-height: 90%;
	padding-bottom: 8px;
	overflow-y: auto;
	border-radius: 18px 18px 0 0;
	background: #fff;
}
.sheet form {
	display: flex;
	align-items: center;
	justify-content: space-between;
	padding: 6px 6px 6px 18px;
	border-bottom: 1px solid #e9edef;
}
#list-rows button {
	display: block;
	width: 100%;
	padding: 9px 18px;
	font-weight: 400;
	text-align: left;
}
#list-rows small {
	display: block;
	color: var(--faint);
	font-size: 13px;
}
@media (width < 1080px) {
	.patient {
		position: static;
		grid-row: auto;
		height: auto;
		width: min(100%, 480px);
		margin: 0 auto;
	}
	.phone {
		flex: none;
		height: calc(100dvh - 250px);
		min-height: 420px;
		border: 1px solid var(--line);
		border-radius: 14px;
	}
}
