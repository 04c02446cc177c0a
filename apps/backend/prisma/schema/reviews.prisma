model Review {
  id         String   @id @default(uuid()) @db.Uuid
  businessId String   @map("business_id") @db.Uuid
  userId     String   @map("user_id") @db.Uuid
  rating     Int
  text       String
  createdAt  DateTime @map("created_at") @db.Timestamptz
  updatedAt  DateTime @map("updated_at") @db.Timestamptz

  user User @relation(fields: [userId], references: [id])

  @@unique([userId, businessId])
  @@map("reviews")
}
