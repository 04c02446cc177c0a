enum RedemptionStatus {
  pending
  confirmed
  expired
  canceled

  @@map("redemption_status")
}

model Reward {
  id          String   @id @default(uuid()) @db.Uuid
  businessId  String   @map("business_id") @db.Uuid
  title       String
  description String   @default("")
  terms       String   @default("")
  icon        String   @default("gift")
  costPoints  Int      @map("cost_points")
  minTier     Tier     @default(bronze) @map("min_tier")
  active      Boolean  @default(true)
  createdAt   DateTime @map("created_at") @db.Timestamptz

  business Business @relation(fields: [businessId], references: [id])

  @@map("rewards")
}

model CounterCode {
  businessId String @map("business_id") @db.Uuid
  code       String

  @@id([businessId, code])
  @@map("counter_codes")
}

model Redemption {
  id                String           @id @default(uuid()) @db.Uuid
  businessId        String           @map("business_id") @db.Uuid
  userId            String           @map("user_id") @db.Uuid
  rewardId          String           @map("reward_id") @db.Uuid
  code              String
  title             String
  costPoints        Int              @map("cost_points")
  status            RedemptionStatus
  createdAt         DateTime         @map("created_at") @db.Timestamptz
  expiresAt         DateTime         @map("expires_at") @db.Timestamptz
  settledAt         DateTime?        @map("settled_at") @db.Timestamptz
  confirmedBranchId String?          @map("confirmed_branch_id") @db.Uuid
  confirmationId    String?          @map("confirmation_id") @db.Uuid

  business Business @relation(fields: [businessId], references: [id])

  @@unique([businessId, code])
  @@map("redemptions")
}
