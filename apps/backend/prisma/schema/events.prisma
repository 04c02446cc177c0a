enum ClaimStatus {
  claimed
  fulfilled
  expired

  @@map("claim_status")
}

model Event {
  id           String    @id @default(uuid()) @db.Uuid
  businessId   String    @map("business_id") @db.Uuid
  title        String
  rewardId     String?   @map("reward_id") @db.Uuid
  startsAt     DateTime  @map("starts_at") @db.Timestamptz
  endsAt       DateTime  @map("ends_at") @db.Timestamptz
  slotCap      Int?      @map("slot_cap")
  slotsClaimed Int       @default(0) @map("slots_claimed")
  announcedAt  DateTime? @map("announced_at") @db.Timestamptz
  createdAt    DateTime  @map("created_at") @db.Timestamptz
  deletedAt    DateTime? @map("deleted_at") @db.Timestamptz

  business Business     @relation(fields: [businessId], references: [id])
  claims   EventClaim[]

  @@map("events")
}

model EventClaim {
  id                String      @id @default(uuid()) @db.Uuid
  eventId           String      @map("event_id") @db.Uuid
  businessId        String      @map("business_id") @db.Uuid
  userId            String      @map("user_id") @db.Uuid
  code              String
  status            ClaimStatus
  createdAt         DateTime    @map("created_at") @db.Timestamptz
  fulfilledAt       DateTime?   @map("fulfilled_at") @db.Timestamptz
  fulfilledBranchId String?     @map("fulfilled_branch_id") @db.Uuid
  confirmationId    String?     @map("confirmation_id") @db.Uuid

  event Event @relation(fields: [eventId], references: [id])

  @@unique([businessId, code])
  @@unique([eventId, userId])
  @@map("event_claims")
}

model Notification {
  id         String    @id @default(dbgenerated("gen_random_uuid()")) @db.Uuid
  userId     String    @map("user_id") @db.Uuid
  businessId String    @map("business_id") @db.Uuid
  type       String
  sourceId   String    @map("source_id") @db.Uuid
  subject    String
  createdAt  DateTime  @map("created_at") @db.Timestamptz
  readAt     DateTime? @map("read_at") @db.Timestamptz

  business Business @relation(fields: [businessId], references: [id])

  @@unique([sourceId, type, userId])
  @@map("notifications")
}
