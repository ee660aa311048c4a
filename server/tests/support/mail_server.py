"""A loopback SMTP server that keeps what it receives."""

import email
import email.policy
import threading
from contextlib import contextmanager
from socketserver import StreamRequestHandler, ThreadingTCPServer


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        if not self.server.is_available:
            return
        self.wfile.write(b"220 ready\r\n")
        for command in self.rfile:
            if command.upper().startswith(b"RCPT") and self.server.recipient_reply:
                self.wfile.write(self.server.recipient_reply + b"\r\n")
                continue
            if command.upper().startswith(b"DATA"):
                self.wfile.write(b"354 continue\r\n")
                content = b"".join(iter(self.rfile.readline, b".\r\n"))
                message = email.message_from_bytes(content, policy=email.policy.default)
                self.server.messages.append(message)
            self.wfile.write(
                b"221 bye\r\n" if command.upper().startswith(b"QUIT") else b"250 ok\r\n"
            )


class MailServer(ThreadingTCPServer):
    def __init__(self):
        super().__init__(("127.0.0.1", 0), SmtpHandler)
        self.port = self.server_address[1]
        self.reset()

    def reset(self):
        self.messages = []
        self.is_available = True
        self.recipient_reply = None


@contextmanager
def run_mail_server():
    with MailServer() as server:
        threading.Thread(target=server.serve_forever, daemon=True).start()
        yield server
        server.shutdown()
