from aminote import health
from aminote.account.router import router as account_router
from aminote.auth.router import router as auth_router
from aminote.care_team.router import router as care_team_router
from aminote.profiles.router import router as profiles_router
from aminote.sync.router import router as sync_router

ROUTERS = [
    health.router,
    auth_router,
    account_router,
    sync_router,
    profiles_router,
    care_team_router,
]
