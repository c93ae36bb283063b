.calendar {
	grid-column: -3 / -1;
}
#week {
	display: grid;
	flex: 1;
	grid-template: auto minmax(calc(var(--hours, 12) * 34px), 1fr) / 44px repeat(7, minmax(0, 1fr));
}
.ruler {
	display: grid;
	grid-auto-rows: 1fr;
	grid-row: 2;
	padding-right: 8px;
	color: var(--muted);
	font-size: 11px;
	text-align: right;
	translate: 0 -7px;
}
.day {
	display: grid;
	grid-row: 1 / 3;
	grid-template-rows: subgrid;
}
.day h3 {
	padding: 6px 0;
	color: var(--muted);
	font-size: 13px;
	font-weight: 500;
	text-align: center;
}
.today h3 {
	color: var(--accent);
	font-weight: 700;
}
.hours {
	position: relative;
	border-bottom: 1px solid var(--line);
	border-left: 1px solid var(--line);
	background: linear-gradient(var(--line) 1px, transparent 0) 0 0 / 100% calc(100% / var(--hours));
	cursor: cell;
}
.today .hours {
	background-color: #f7faff;
}
.event {
	position: absolute;
	top: calc(100% * var(--top) / var(--hours));
	left: calc(100% * var(--lane) / var(--lanes) + 1px);
	display: flex;
	flex-direction: column;
	align-items: stretch;
	justify-content: flex-start;
	width: calc(100% / var(--lanes) - 4px);
	min-width: 0;
	height: calc(100% * var(--length) / var(--hours));
	min-height: 16px;
	padding: 1px 6px;
	overflow: hidden;
	border: 0;
	border-radius: 5px;
	background: #dde1e7;
	font-size: 11.5px;
	font-weight: 400;
	line-height: 1.2;
	text-align: left;
}
.event > * {
	flex: none;
	overflow: hidden;
	text-overflow: ellipsis;
	white-space: nowrap;
}
.event strong {
	font-weight: 600;
}
.event.appointment {
	background: var(--accent);
	color: #fff;
}
.event.free {
	border: 1px dashed var(--edge);
	background: var(--card);
	color: var(--muted);
}
@media (width < 1080px) {
	.calendar {
		grid-column: auto;
	}
}

/* Seven columns do not fit a phone, so each day becomes a row. */
@media (width < 640px) {
	.calendar h2 {
		width: 100%;
	}
	#add-event {
		flex: 1;
	}
	#week {
		display: block;
	}
	.ruler {
		display: none;
	}
	.day {
		grid-template: none / 88px minmax(0, 1fr);
		padding: 6px 0;
		border-top: 1px solid var(--line);
	}
	.day h3 {
		text-align: left;
	}
	.hours,
	.today .hours {
		display: grid;
		gap: 4px;
		border: 0;
		background: none;
		pointer-events: none;
	}
	.event {
		position: static;
		justify-content: center;
		width: auto;
		height: auto;
		min-height: 44px;
		padding: 4px 10px;
		font-size: 13px;
		pointer-events: auto;
	}
}
