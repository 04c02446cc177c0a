# The keys and POSTGRES_PASSWORD come from .env: see docs/install.md.
services:
  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: loyalty
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, since the image's first-start server answers on its socket before it restarts.
      test: [CMD, pg_isready, -h, 127.0.0.1, -U, loyalty]
      interval: 5s
      retries: 12

  server:
    build: .
    init: true
    restart: unless-stopped
    depends_on:
      database:
        condition: service_healthy
    env_file: .env
    environment:
      DATABASE_URL: postgresql://loyalty:${POSTGRES_PASSWORD}@database/loyalty
      NODE_ENV: production
      HOST: 0.0.0.0
      PORT: 3000
    ports:
      - 127.0.0.1:3000:3000

volumes:
  database:
