<!doctype html>
<html lang="es-MX">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<title>Citas · Entorno de prueba</title>
		<link rel="icon" href="data:," />
		<link rel="stylesheet" href="page.css" />
		<link rel="stylesheet" href="chat.css" />
		<link rel="stylesheet" href="calendar.css" />
		<script type="module" src="main.js"></script>
	</head>
	<body>
		<header class="top">
			<div>
				<h1>Citas <span>Entorno de prueba</span></h1>
				<p class="hint">WhatsApp y Google son simulados: nada sale de este equipo.</p>
			</div>
			<section class="clock" aria-label="Reloj">
				<time id="now"></time>
				<div class="row">
					<button data-minutes="5">+5 min</button>
					<button data-minutes="60">+1 h</button>
					<button data-minutes="1440">+1 día</button>
					<button id="pick-time">Ir a…</button>
				</div>
			</section>
		</header>
		<p id="offline" class="banner" role="alert" hidden>
			Sin conexión con el servidor. Reintentando…
		</p>

		<main>
			<section class="patient" aria-label="Chat del paciente">
				<div class="row">
					<label for="patients">Paciente</label>
					<select id="patients"></select>
					<button id="add-patient" aria-label="Nuevo paciente">Nuevo</button>
				</div>
				<div class="phone">
					<div class="chat-head">
						<span class="avatar"
							><svg aria-hidden="true"><use href="icons.svg#calendar" /></svg
						></span>
						<div><strong>Citas</strong><span id="presence"></span></div>
					</div>
					<div id="messages" role="log" aria-label="Mensajes" tabindex="0"></div>
					<form id="composer">
						<div class="compose-box">
							<textarea
								id="draft"
								rows="1"
								maxlength="4096"
								aria-label="Mensaje"
								placeholder="Mensaje o link"
							></textarea>
							<button type="button" data-media="image" aria-label="Enviar una foto">
								<svg aria-hidden="true"><use href="icons.svg#camera" /></svg>
							</button>
						</div>
						<button
							type="button"
							class="round"
							data-media="audio"
							aria-label="Enviar una nota de voz"
						>
							<svg aria-hidden="true"><use href="icons.svg#microphone" /></svg>
						</button>
						<button class="round send" aria-label="Enviar">
							<svg aria-hidden="true"><use href="icons.svg#send" /></svg>
						</button>
					</form>
					<dialog id="list" aria-labelledby="list-title">
						<div class="sheet">
							<form method="dialog">
								<h2 id="list-title"></h2>
								<button aria-label="Cerrar">
									<svg aria-hidden="true"><use href="icons.svg#close" /></svg>
								</button>
							</form>
							<div id="list-rows"></div>
						</div>
					</dialog>
				</div>
			</section>

			<section class="card calendar" aria-labelledby="calendar-title">
				<div class="row">
					<h2 id="calendar-title">Google Calendar del consultorio</h2>
					<button data-days="0">Hoy</button>
					<button data-days="-7" aria-label="Semana anterior">‹</button>
					<button data-days="7" aria-label="Semana siguiente">›</button>
					<button id="add-event" class="primary">Agregar evento</button>
				</div>
				<div id="week"></div>
				<div class="row">
					<label for="account">Cuenta</label>
					<input id="account" type="email" placeholder="La que conectaste en la app" />
					<button id="revoke" class="danger">Revocar acceso</button>
				</div>
			</section>

			<section class="card" aria-labelledby="app-title">
				<div class="row">
					<h2 id="app-title">App del profesional</h2>
					<a id="open-app" class="button" href="/app/" target="_blank">Abrir la app</a>
				</div>
				<dl id="demo"></dl>
			</section>

			<section class="card" aria-labelledby="pushes-title">
				<div class="row"><h2 id="pushes-title">Notificaciones al profesional</h2></div>
				<ol id="pushes" tabindex="0" aria-labelledby="pushes-title"></ol>
			</section>
		</main>

		<dialog id="event-dialog" class="modal" aria-labelledby="event-title">
			<form>
				<h2 id="event-title"></h2>
				<label>Título <input name="summary" maxlength="200" required /></label>
				<label>Día <input name="date" type="date" required /></label>
				<div class="row">
					<label>Inicio <input name="start" type="time" required /></label>
					<label>Fin <input name="end" type="time" required /></label>
				</div>
				<label class="check"
					><input name="busy" type="checkbox" /> Ocupado: bloquea el horario</label
				>
				<p class="error" role="alert"></p>
				<div class="row actions">
					<button type="button" id="delete-event" class="danger">Eliminar</button>
					<button type="button" data-close>Cerrar</button>
					<button class="primary">Guardar</button>
				</div>
			</form>
		</dialog>

		<dialog id="time-dialog" class="modal" aria-labelledby="time-title">
			<form>
				<h2 id="time-title">Adelantar el reloj</h2>
				<label>Fecha y hora <input name="time" type="datetime-local" required /></label>
				<p class="hint">Salen los recordatorios que toquen. El reloj no puede regresar.</p>
				<p class="error" role="alert"></p>
				<div class="row actions">
					<button type="button" data-close>Cerrar</button>
					<button class="primary">Adelantar</button>
				</div>
			</form>
		</dialog>

		<dialog id="patient-dialog" class="modal" aria-labelledby="patient-title">
			<form>
				<h2 id="patient-title">Nuevo paciente</h2>
				<label>Teléfono <input name="phone" type="tel" required /></label>
				<p class="hint">
					Para escribirle a otro consultorio, pega su link en el cuadro del mensaje.
				</p>
				<p class="error" role="alert"></p>
				<div class="row actions">
					<button type="button" data-close>Cerrar</button>
					<button class="primary">Abrir chat</button>
				</div>
			</form>
		</dialog>

		<dialog id="revoke-dialog" class="modal" aria-labelledby="revoke-title">
			<form>
				<h2 id="revoke-title">¿Revocar el acceso al calendario?</h2>
				<p>El asistente dejará de agendar hasta que lo reconectes en Ajustes, dentro de la app.</p>
				<p class="error" role="alert"></p>
				<div class="row actions">
					<button type="button" data-close>Cerrar</button>
					<button class="danger">Revocar</button>
				</div>
			</form>
		</dialog>

		<p id="toast" role="status"></p>
	</body>
</html>
