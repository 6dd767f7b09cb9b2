from datetime import timedelta

from fastapi import APIRouter, BackgroundTasks
from sqlmodel import Session

from roadstead.auth import service
from roadstead.auth.codes import consume_code, create_code
from roadstead.auth.dependencies import Credentials, Member
from roadstead.auth.mail import send_code
from roadstead.auth.models import CodePurpose, User
from roadstead.auth.schemas import (
    Account,
    AuthSession,
    EmailRequest,
    ResetConfirmRequest,
    SignInRequest,
    SignUpRequest,
    VerifyRequest,
)
from roadstead.config import SettingsDependency
from roadstead.database import SessionDependency
from roadstead.errors import InvalidInputError
from roadstead.rate_limits.dependencies import ClientIp
from roadstead.rate_limits.service import RateLimit, count_attempt, reset_attempts

router = APIRouter(tags=["auth"])

# Limits per IP address are high because every boat in a marina shares one.
SIGN_UPS_PER_IP = RateLimit("sign_ups_per_ip", 30, timedelta(hours=1))
SIGN_INS_PER_IP = RateLimit("sign_ins_per_ip", 300, timedelta(hours=1))
MAILS_PER_IP = RateLimit("mails_per_ip", 60, timedelta(hours=1))
PASSWORDS_PER_EMAIL = RateLimit("passwords_per_email", 10, timedelta(minutes=15))
MAILS_PER_EMAIL = RateLimit("mails_per_email", 5, timedelta(hours=2))


def enforce_rate_limit(session: Session, limit: RateLimit, subject: str) -> None:
    """Count an attempt and commit it, so that it still counts if the request then fails."""
    count_attempt(session, limit, subject)
    session.commit()


def enforce_mail_limits(session: Session, client_ip: str, email: str) -> None:
    enforce_rate_limit(session, MAILS_PER_IP, client_ip)
    enforce_rate_limit(session, MAILS_PER_EMAIL, email)


def redeem_code(session: Session, email: str, purpose: CodePurpose, code: str) -> User:
    user = service.find_user_by_email(session, email)
    if user is None or not consume_code(session, user, purpose, code):
        session.commit()  # Keeps the failed attempt's count.
        raise InvalidInputError("code is incorrect or expired", code="invalid_code", field="code")
    return user


def start_session(session: Session, user: User) -> AuthSession:
    return AuthSession(token=service.create_token(session, user), user=Account.model_validate(user))


@router.post("/auth/signup", status_code=201)
def sign_up(
    body: SignUpRequest,
    client_ip: ClientIp,
    session: SessionDependency,
    settings: SettingsDependency,
    tasks: BackgroundTasks,
) -> AuthSession:
    enforce_rate_limit(session, SIGN_UPS_PER_IP, client_ip)
    user = service.create_user(session, body.email, body.password, body.display_name)
    tasks.add_task(send_code, settings, user.email, "verify", create_code(session, user, "verify"))
    return start_session(session, user)


@router.post("/auth/signin")
def sign_in(body: SignInRequest, client_ip: ClientIp, session: SessionDependency) -> AuthSession:
    enforce_rate_limit(session, SIGN_INS_PER_IP, client_ip)
    enforce_rate_limit(session, PASSWORDS_PER_EMAIL, body.email)
    user = service.authenticate_user(session, body.email, body.password)
    reset_attempts(session, PASSWORDS_PER_EMAIL, body.email)
    return start_session(session, user)


@router.post("/auth/signout", status_code=204)
def sign_out(session: SessionDependency, _: Member, credentials: Credentials) -> None:
    assert credentials is not None
    service.revoke_token(session, credentials.credentials)


@router.post("/auth/verify")
def verify_email(body: VerifyRequest, session: SessionDependency) -> Account:
    user = redeem_code(session, body.email, "verify", body.code)
    user.is_email_verified = True
    return Account.model_validate(user)


@router.post("/auth/verify/resend", status_code=204)
def resend_verification_code(
    body: EmailRequest,
    client_ip: ClientIp,
    session: SessionDependency,
    settings: SettingsDependency,
    tasks: BackgroundTasks,
) -> None:
    """Answers the same whether or not the address has an account."""
    enforce_mail_limits(session, client_ip, body.email)
    user = service.find_user_by_email(session, body.email)
    if user is not None and not user.is_email_verified:
        code = create_code(session, user, "verify")
        tasks.add_task(send_code, settings, user.email, "verify", code)


@router.post("/auth/reset", status_code=204)
def request_password_reset(
    body: EmailRequest,
    client_ip: ClientIp,
    session: SessionDependency,
    settings: SettingsDependency,
    tasks: BackgroundTasks,
) -> None:
    """Answers the same whether or not the address has an account."""
    enforce_mail_limits(session, client_ip, body.email)
    user = service.find_user_by_email(session, body.email)
    if user is not None:
        code = create_code(session, user, "reset")
        tasks.add_task(send_code, settings, user.email, "reset", code)


@router.post("/auth/reset/confirm")
def confirm_password_reset(body: ResetConfirmRequest, session: SessionDependency) -> AuthSession:
    user = redeem_code(session, body.email, "reset", body.code)
    service.reset_password(session, user, body.password)
    reset_attempts(session, PASSWORDS_PER_EMAIL, body.email)
    return start_session(session, user)


@router.get("/me")
async def get_account(member: Member) -> Account:
    return Account.model_validate(member)
