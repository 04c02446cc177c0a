enum Tier {
  bronze
  silver
  gold
  diamond

  @@map("tier")
}

model InstallationFact {
  name  String @id
  value String

  @@map("installation")
}

model User {
  id              String    @id @default(uuid()) @db.Uuid
  nameCipher      String?   @map("name_cipher")
  emailCipher     String?   @map("email_cipher")
  emailHash       String?   @unique @map("email_hash")
  phoneCipher     String?   @map("phone_cipher")
  phoneHash       String?   @unique @map("phone_hash")
  pushTokenCipher String?   @map("push_token_cipher")
  passwordHash    String?   @map("password_hash")
  language        String    @default("en")
  cardSpending    Boolean   @default(false) @map("card_spending")
  totalVisits     Int       @default(0) @map("total_visits")
  createdAt       DateTime  @map("created_at") @db.Timestamptz
  deletedAt       DateTime? @map("deleted_at") @db.Timestamptz

  cards    Card[]
  sessions Session[]
  posts    StaffMember[]
  reviews  Review[]

  @@map("users")
}

model Card {
  qrTokenHash     String    @id @map("qr_token_hash")
  shortCodeHash   String    @unique @map("short_code_hash")
  userId          String    @map("user_id") @db.Uuid
  qrTokenCipher   String    @map("qr_token_cipher")
  shortCodeCipher String    @map("short_code_cipher")
  issuedAt        DateTime  @map("issued_at") @db.Timestamptz
  retiredAt       DateTime? @map("retired_at") @db.Timestamptz

  user User @relation(fields: [userId], references: [id])

  @@map("cards")
}

model Session {
  id          String   @id @default(uuid()) @db.Uuid
  userId      String   @map("user_id") @db.Uuid
  generation  Int      @default(0)
  createdAt   DateTime @map("created_at") @db.Timestamptz
  refreshedAt DateTime @map("refreshed_at") @db.Timestamptz

  user User @relation(fields: [userId], references: [id])

  @@map("sessions")
}

model RateLimit {
  key      String   @id
  attempts Int
  resetsAt DateTime @map("resets_at") @db.Timestamptz

  @@map("rate_limits")
}
