model Promotion {
  id           String   @id @default(uuid()) @db.Uuid
  businessId   String   @map("business_id") @db.Uuid
  message      String
  thresholdPct Int      @map("threshold_pct")
  sentCount    Int      @map("sent_count")
  sentAt       DateTime @map("sent_at") @db.Timestamptz

  @@map("promotions")
}

model Mute {
  userId     String @map("user_id") @db.Uuid
  businessId String @map("business_id") @db.Uuid

  business Business @relation(fields: [businessId], references: [id])

  @@id([userId, businessId])
  @@map("mutes")
}
