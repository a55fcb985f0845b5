"""Dovecot on loopback, with a configuration and a mailbox of its own."""

import grp
import imaplib
import os
import pwd
import shutil
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from tests.support.processes import find_free_port, is_listening, run_process

MAILBOX_ADDRESS = "log@example.com"
PASSWORD = 'pä"ss word'

CONFIGURATION = """
base_dir = {directory}/run
state_dir = {directory}/state
log_path = /dev/stderr
protocols = imap
listen = 127.0.0.1
ssl_cert = <{certificate_path}
ssl_key = <{certificate_path}
auth_mechanisms = plain xoauth2
auth_failure_delay = 0
default_internal_user = {user}
default_internal_group = {group}
default_login_user = {user}
first_valid_uid = 1
mail_location = maildir:{directory}/mail
passdb {{
  driver = passwd-file
  mechanisms = plain
  args = {directory}/passwords
}}
passdb {{
  driver = oauth2
  mechanisms = xoauth2
  args = {directory}/oauth2.conf
}}
userdb {{
  driver = static
  args = uid={user} gid={group} home={directory}/mail
}}
service anvil {{
  chroot =
  # Turns off the growing delay after a failed sign-in.
  unix_listener anvil-auth-penalty {{
    mode = 0
  }}
}}
service imap-login {{
  chroot =
  inet_listener imap {{
    port = {plain_port}
  }}
  inet_listener imaps {{
    port = {tls_port}
  }}
}}
"""


@dataclass
class Dovecot:
    plain_port: int
    tls_port: int
    mail_directory: Path

    @contextmanager
    def connect(self):
        with imaplib.IMAP4("127.0.0.1", self.plain_port) as connection:
            connection.authenticate("PLAIN", lambda _: f"\0{MAILBOX_ADDRESS}\0{PASSWORD}".encode())
            yield connection

    def deliver(self, raw_message):
        with self.connect() as connection:
            assert connection.append("INBOX", None, None, raw_message)[0] == "OK"

    def recreate_mailbox(self):
        """Empty the inbox and give it a new UIDVALIDITY."""
        for path in self.mail_directory.iterdir():
            if path.is_dir():
                shutil.rmtree(path)
            elif not path.name.startswith("dovecot-uidvalidity"):
                path.unlink()


@contextmanager
def run_dovecot(certificate_path, token_info_url):
    # Dovecot refuses to read mail as root, and another user cannot enter pytest's temporary directory.
    account = pwd.getpwnam("nobody") if os.getuid() == 0 else pwd.getpwuid(os.getuid())
    with TemporaryDirectory(prefix="dovecot-") as directory_name:
        directory = Path(directory_name)
        directory.chmod(0o755)
        dovecot = Dovecot(find_free_port(), find_free_port(), directory / "mail")
        dovecot.mail_directory.mkdir()
        shutil.chown(dovecot.mail_directory, account.pw_uid)
        (directory / "passwords").write_text(f"{MAILBOX_ADDRESS}:{{PLAIN}}{PASSWORD}\n")
        (directory / "oauth2.conf").write_text(f"tokeninfo_url = {token_info_url}\n")
        configuration = CONFIGURATION.format(
            directory=directory,
            certificate_path=certificate_path,
            user=account.pw_name,
            group=grp.getgrgid(account.pw_gid).gr_name,
            plain_port=dovecot.plain_port,
            tls_port=dovecot.tls_port,
        )
        (directory / "dovecot.conf").write_text(configuration)
        command = [shutil.which("dovecot") or "/usr/sbin/dovecot", "-F", "-c", directory / "dovecot.conf"]
        with run_process(
            command, directory / "dovecot.log", lambda: is_listening(dovecot.tls_port)
        ) as process:
            try:
                yield dovecot
            finally:
                # Its services leave the process group, and stop only on an orderly shutdown.
                process.terminate()
                process.wait()
