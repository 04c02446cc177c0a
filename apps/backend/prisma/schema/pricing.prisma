model Bracket {
  id             String    @id @default(uuid()) @db.Uuid
  businessId     String    @map("business_id") @db.Uuid
  label          String
  minAmountMinor BigInt    @map("min_amount_minor")
  maxAmountMinor BigInt?   @map("max_amount_minor")
  currency       String
  basePoints     Int       @map("base_points")
  updatedAt      DateTime  @map("updated_at") @db.Timestamptz
  deletedAt      DateTime? @map("deleted_at") @db.Timestamptz

  business Business @relation(fields: [businessId], references: [id])

  @@map("brackets")
}

model BracketVersion {
  seq        BigInt    @default(autoincrement())
  bracketId  String    @map("bracket_id") @db.Uuid
  businessId String    @map("business_id") @db.Uuid
  label      String
  basePoints Int       @map("base_points")
  validFrom  DateTime? @map("valid_from") @db.Timestamptz
  validUntil DateTime? @map("valid_until") @db.Timestamptz

  @@id([bracketId, seq])
  @@map("bracket_versions")
}

model Campaign {
  id           String    @id @default(uuid()) @db.Uuid
  businessId   String    @map("business_id") @db.Uuid
  boostPercent Int       @map("boost_percent")
  startsAt     DateTime  @map("starts_at") @db.Timestamptz
  endsAt       DateTime  @map("ends_at") @db.Timestamptz
  branchIds    String[]  @map("branch_ids") @db.Uuid
  updatedAt    DateTime  @map("updated_at") @db.Timestamptz
  deletedAt    DateTime? @map("deleted_at") @db.Timestamptz

  business Business @relation(fields: [businessId], references: [id])

  @@map("campaigns")
}

model CampaignVersion {
  seq          BigInt    @default(autoincrement())
  campaignId   String    @map("campaign_id") @db.Uuid
  businessId   String    @map("business_id") @db.Uuid
  boostPercent Int       @map("boost_percent")
  startsAt     DateTime  @map("starts_at") @db.Timestamptz
  endsAt       DateTime  @map("ends_at") @db.Timestamptz
  branchIds    String[]  @map("branch_ids") @db.Uuid
  validFrom    DateTime? @map("valid_from") @db.Timestamptz
  validUntil   DateTime? @map("valid_until") @db.Timestamptz

  @@id([campaignId, seq])
  @@map("campaign_versions")
}
