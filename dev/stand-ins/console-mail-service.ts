import type { MailService } from "@/api/services/mail/mail-service";

export function createConsoleMailService(): MailService {
  return {
    async sendMessage({ to, subject, text }) {
      console.log(`\nMail to ${to}: ${subject}\n${text}`);
    },
  };
}
