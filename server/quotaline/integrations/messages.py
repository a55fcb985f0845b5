"""What a connection test, a routing attempt or a poll reports. None quotes a secret, a path or a reply."""

from quotaline.core.localization import LocalizedText

# Any connector
MISSING_SETTINGS = LocalizedText(
    en="Fill in and save the required settings first.",
    es="Primero completa y guarda los ajustes obligatorios.",
)
UNKNOWN_HOST = LocalizedText(
    en="The name {host} was not found.",
    es="No se encontró el nombre {host}.",
)
PRIVATE_ADDRESS = LocalizedText(
    en="{host} is a private address. The server's operator can allow it with INTEGRATION_ALLOWED_NETWORKS.",
    es="{host} es una dirección privada. Quien opera el servidor puede permitirla con "
    "INTEGRATION_ALLOWED_NETWORKS.",
)
UNREACHABLE = LocalizedText(
    en="Could not reach {host}. Check the address and that the system is running.",
    es="No se pudo conectar con {host}. Revisa la dirección y que el sistema esté en marcha.",
)
TIMEOUT = LocalizedText(
    en="{host} did not answer within {seconds:g} seconds.",
    es="{host} no respondió en {seconds:g} segundos.",
)
UNTRUSTED_CERTIFICATE = LocalizedText(
    en="The certificate of {host} is not trusted: {english_reason}.",
    es="El certificado de {host} no es de confianza. Revisa su nombre, su emisor y su caducidad.",
)
TLS_FAILED = LocalizedText(
    en="No encrypted connection to {host} could be made. Check the port.",
    es="No se pudo establecer una conexión cifrada con {host}. Revisa el puerto.",
)
CREDENTIALS_REFUSED = LocalizedText(
    en="{host} refused the credentials (HTTP {status_code}).",
    es="{host} rechazó las credenciales (HTTP {status_code}).",
)
PASSWORD_REFUSED = LocalizedText(
    en="{host} refused the user name or password.",
    es="{host} rechazó el usuario o la contraseña.",
)
REDIRECT = LocalizedText(
    en="{host} answered with a redirect. Enter the final address.",
    es="{host} respondió con una redirección. Escribe la dirección final.",
)
HTTP_ERROR = LocalizedText(
    en="{host} answered with HTTP {status_code}.",
    es="{host} respondió con HTTP {status_code}.",
)
NOT_JSON = LocalizedText(
    en="The reply from {host} is not JSON.",
    es="La respuesta de {host} no es JSON.",
)
RESPONSE_TOO_LARGE = LocalizedText(
    en="The reply from {host} is larger than {megabytes} MB.",
    es="La respuesta de {host} supera los {megabytes} MB.",
)
POLL_CRASHED = LocalizedText(
    en="The reply could not be processed. The server's log has the details.",
    es="No se pudo procesar la respuesta. El registro del servidor tiene los detalles.",
)
REACHABLE = LocalizedText(
    en="{host} is reachable. Signing in there was not tested.",
    es="{host} responde. No se probó el inicio de sesión.",
)

# Workflow engine
ENGINE_VERIFIED = LocalizedText(
    en="The engine received a signed test event and confirmed it.",
    es="El motor recibió un evento de prueba firmado y lo confirmó.",
)
ENGINE_NOT_OK = LocalizedText(
    en='The engine answered, but its flow did not reply with {"ok": true}.',
    es='El motor respondió, pero su flujo no devolvió {"ok": true}.',
)
ENGINE_REPLY_NOT_OBJECT = LocalizedText(
    en="The engine's reply is not a JSON object.",
    es="La respuesta del motor no es un objeto JSON.",
)
OWNER_MISSING = LocalizedText(
    en="The engine answered without an ownerId or ownerEmail.",
    es="El motor respondió sin ownerId ni ownerEmail.",
)
OWNER_UNKNOWN = LocalizedText(
    en="The engine named someone who is not a user of this company.",
    es="El motor eligió a alguien que no es usuario de esta empresa.",
)
OWNER_DEACTIVATED = LocalizedText(
    en="The engine named {name}, who is deactivated.",
    es="El motor eligió a {name}, cuya cuenta está desactivada.",
)
LEAD_ROUTED = LocalizedText(
    en="The engine routed the latest lead.",
    es="El motor asignó el último lead.",
)

# Office suite
COMPOSER_RESULT = LocalizedText(
    en="Composer: {result}",
    es="Correo web: {result}",
)
MAILBOX_RESULT = LocalizedText(
    en="Mailbox: {result}",
    es="Buzón: {result}",
)
DOCUMENTS_RESULT = LocalizedText(
    en="Documents: {result}",
    es="Documentos: {result}",
)
MAILBOX_VERIFIED = LocalizedText(
    en="Signed in as {login} and opened the inbox.",
    es="Se inició sesión como {login} y se abrió la bandeja de entrada.",
)
MAILBOX_POLLED = LocalizedText(
    en="Checked the mailbox for sent emails.",
    es="Se revisaron los correos enviados al buzón.",
)
TLS_REQUIRED = LocalizedText(
    en="{host} is on the internet, so the connection must use TLS.",
    es="{host} está en internet, así que la conexión debe usar TLS.",
)
NOT_IMAP = LocalizedText(
    en="{host} did not answer as an IMAP server. Check the port and security.",
    es="{host} no respondió como un servidor IMAP. Revisa el puerto y el cifrado.",
)
IMAP_RESPONSE_TOO_LARGE = LocalizedText(
    en="{host} sent more data than was requested.",
    es="{host} envió más datos de los solicitados.",
)
INBOX_REFUSED = LocalizedText(
    en="{host} did not open the inbox of {login}.",
    es="{host} no abrió la bandeja de entrada de {login}.",
)
FETCH_REFUSED = LocalizedText(
    en="{host} refused to send an email of the inbox.",
    es="{host} se negó a entregar un correo de la bandeja de entrada.",
)
OAUTH_CLIENT_REFUSED = LocalizedText(
    en="{host} refused the client ID, client secret or scope.",
    es="{host} rechazó el ID de cliente, el secreto de cliente o el ámbito.",
)
ACCESS_TOKEN_MISSING = LocalizedText(
    en="{host} answered without an access token.",
    es="{host} respondió sin un token de acceso.",
)
ACCESS_TOKEN_REFUSED = LocalizedText(
    en="{host} refused the access token for {login}.",
    es="{host} rechazó el token de acceso de {login}.",
)
WEBDAV_VERIFIED = LocalizedText(
    en="Opened the shared folder, which has {count} items.",
    es="Se abrió la carpeta compartida, que tiene {count} elementos.",
)
WEBDAV_VERIFIED_ONE = LocalizedText(
    en="Opened the shared folder, which has 1 item.",
    es="Se abrió la carpeta compartida, que tiene 1 elemento.",
)
NOT_WEBDAV = LocalizedText(
    en="{host} did not answer as a WebDAV server.",
    es="{host} no respondió como un servidor WebDAV.",
)
DIRECTORY_NOT_FOUND = LocalizedText(
    en="{host} has no such folder.",
    es="{host} no tiene esa carpeta.",
)

# Analytics
METABASE_VERIFIED = LocalizedText(
    en="Metabase accepted the secret key and opened “{name}”.",
    es="Metabase aceptó la clave y abrió «{name}».",
)
METABASE_LINK_REFUSED = LocalizedText(
    en="Metabase refused the link. Check the secret key, and that the dashboard is published "
    "for embedding with a locked viewer_id filter.",
    es="Metabase rechazó el enlace. Revisa la clave, y que el panel esté publicado para "
    "incrustarlo con un filtro viewer_id bloqueado.",
)
DASHBOARD_NOT_FOUND = LocalizedText(
    en="Metabase has no dashboard {dashboard_id} at this address.",
    es="Metabase no tiene el panel {dashboard_id} en esta dirección.",
)
NOT_METABASE = LocalizedText(
    en="{host} did not answer as Metabase.",
    es="{host} no respondió como Metabase.",
)

# Office administration
FEED_POLLED = LocalizedText(
    en="Read the feed. Current notices: {notice_count}.",
    es="Se leyó el canal. Avisos vigentes: {notice_count}.",
)
FRAPPE_POLLED = LocalizedText(
    en="Read Frappe HR. Open approvals: {approval_count}. Current notices: {notice_count}.",
    es="Se leyó Frappe HR. Aprobaciones abiertas: {approval_count}. Avisos vigentes: {notice_count}.",
)
POLL_TIMEOUT = LocalizedText(
    en="The system did not finish answering in {seconds} seconds.",
    es="El sistema no terminó de responder en {seconds} segundos.",
)
NOT_FEED = LocalizedText(
    en="The reply from {host} is not an Atom or RSS feed.",
    es="La respuesta de {host} no es un canal Atom o RSS.",
)
FRAPPE_KEY_REFUSED = LocalizedText(
    en="Frappe refused the API key or secret.",
    es="Frappe rechazó la clave o el secreto de API.",
)
DOCTYPE_FORBIDDEN = LocalizedText(
    en="The API key's user may not read {doctype}.",
    es="El usuario de la clave de API no puede leer {doctype}.",
)
DOCTYPE_NOT_FOUND = LocalizedText(
    en="This site has no {doctype}. Check that it runs Frappe HR.",
    es="Este sitio no tiene {doctype}. Comprueba que use Frappe HR.",
)
FRAPPE_QUERY_REFUSED = LocalizedText(
    en="Frappe refused the query for {doctype}.",
    es="Frappe rechazó la consulta de {doctype}.",
)
NOT_FRAPPE = LocalizedText(
    en="{host} did not answer with a list of {doctype} records.",
    es="{host} no respondió con una lista de registros de {doctype}.",
)
TOO_MANY_DOCUMENTS = LocalizedText(
    en="Frappe has more than {count} {doctype} records to read.",
    es="Frappe tiene más de {count} registros de {doctype} por leer.",
)
