enum EntryKind {
  award
  redemption
  undo
  correction
  closing

  @@map("entry_kind")
}

model Balance {
  userId       String    @map("user_id") @db.Uuid
  businessId   String    @map("business_id") @db.Uuid
  points       BigInt
  earned       BigInt
  spent        BigInt
  visits       Int
  firstVisitAt DateTime? @map("first_visit_at") @db.Timestamptz
  lastVisitAt  DateTime? @map("last_visit_at") @db.Timestamptz
  updatedAt    DateTime  @map("updated_at") @db.Timestamptz

  business Business @relation(fields: [businessId], references: [id])

  @@id([userId, businessId])
  @@map("balances")
}

model Transaction {
  id             String    @id @db.Uuid
  seq            BigInt    @default(autoincrement())
  userId         String    @map("user_id") @db.Uuid
  businessId     String    @map("business_id") @db.Uuid
  branchId       String?   @map("branch_id") @db.Uuid
  operatorId     String?   @map("operator_id") @db.Uuid
  bracketId      String?   @map("bracket_id") @db.Uuid
  kind           EntryKind
  points         BigInt
  isVisit        Boolean   @map("is_visit")
  label          String?
  basePoints     Int?      @map("base_points")
  tier           Tier?
  boostPercent   Int?      @map("boost_percent")
  sourceId       String?   @map("source_id") @db.Uuid
  fingerprint    String?
  pointsAfter    BigInt    @map("points_after")
  availableAfter BigInt    @map("available_after")
  visitsAfter    Int       @map("visits_after")
  occurredAt     DateTime  @map("occurred_at") @db.Timestamptz
  syncedAt       DateTime  @map("synced_at") @db.Timestamptz

  @@map("transactions")
}
